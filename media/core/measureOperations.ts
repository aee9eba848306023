export interface MeasureOperations {}
