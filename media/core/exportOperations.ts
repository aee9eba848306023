export interface ExportOperations {}
