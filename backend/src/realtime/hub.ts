import { isOwner, type CompanyEvent } from '@dormer/domain';
import type { WebSocket } from 'ws';
import type { MemberRow } from '../models/member.model';

export interface Announcement {
  companyId: string;
  audience?: 'owners' | { memberId: string };
  event: CompanyEvent;
}

/** The standard close code that asks a client to connect again. */
export const SOCKET_RESTART = 1012;

function isFor(member: MemberRow, { audience }: Announcement) {
  if (!audience) return true;
  return audience === 'owners' ? isOwner(member) : audience.memberId === member.id;
}

/** This process's sockets, by company. */
export function createHub() {
  const channels = new Map<string, Map<WebSocket, MemberRow>>();
  return {
    add(socket: WebSocket, member: MemberRow) {
      const channel = channels.get(member.companyId) ?? new Map<WebSocket, MemberRow>();
      channels.set(member.companyId, channel.set(socket, member));
      socket.once('close', () => {
        channel.delete(socket);
        if (channel.size === 0) channels.delete(member.companyId);
      });
    },

    deliver(announcement: Announcement) {
      const { event } = announcement;
      const frame = Buffer.from(JSON.stringify(event));
      for (const [socket, member] of channels.get(announcement.companyId) ?? []) {
        if (isFor(member, announcement)) socket.send(frame, { binary: false });
        // Joining again gives them their new role, or a refusal.
        const mustRejoin =
          event.type === 'member.access_changed' && event.data.memberId === member.id;
        if (mustRejoin) socket.close(SOCKET_RESTART);
      }
    },
  };
}
