export interface AttendanceTables {
  /** The mark that stands for each student at each session. */
  attendance: {
    sessionId: string;
    userId: string;
    status: 'present' | 'absent' | 'excused';
    markedById: string;
    markedAt: number;
  };
}
