/** The device's half of push notifications. */
export interface PushChannel {
  /** Asks for permission, and says whether it was given. */
  register(memberId: string): Promise<boolean>;
  send(memberId: string, title: string, body: string): Promise<void>;
}
