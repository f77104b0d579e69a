/** The path, on the stack's `sampleMedia` port, of the video that the preview's camera films. */
export const CAMERA_CLIP_PATH = '/camera.mp4';
