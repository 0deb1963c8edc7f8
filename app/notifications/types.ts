export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
}
