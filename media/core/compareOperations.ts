export interface CompareOperations {}
