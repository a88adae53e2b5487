/** The device's half of push notifications. */
export interface PushChannel {
  /** Asks for permission. Where there is nobody to ask, as in a browser, that is no denial. */
  register(memberId: string): Promise<{ denied: boolean }>;
  /** `path` is the address in the app that the notification opens. */
  send(memberId: string, title: string, body: string, path: string): Promise<void>;
}
