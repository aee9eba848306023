export interface FrameProbe {}
