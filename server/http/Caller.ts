/** Who sent a request. A session is one device. */
export interface Caller {
  userId: string;
  sessionId: string;
}
