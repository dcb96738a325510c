export interface HubUser {
  id: string;
  name: string;
  username: string;
  password: string;
  isAdmin: boolean;
}

export const FAKE_USERS: Readonly<Record<'admin' | 'member', HubUser>> = {
  admin: { id: 'a'.repeat(32), name: 'Admin', username: 'admin', password: 'admin', isAdmin: true },
  member: { id: 'b'.repeat(32), name: 'Member', username: 'member', password: 'member', isAdmin: false },
};
