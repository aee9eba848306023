export interface ProbeOperations {}
