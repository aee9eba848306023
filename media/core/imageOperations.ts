export interface ImageOperations {}
