export interface PictureOperations {}
