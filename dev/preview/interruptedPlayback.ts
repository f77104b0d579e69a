/**
 * A browser rejects the promise of `video.play()` when a pause or a new source follows at once, and expo-video's web
 * player does not handle that promise. The native players report nothing in this case.
 */
export function ignoreInterruptedPlayback(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    const isAborted = reason instanceof DOMException && reason.name === 'AbortError';
    if (isAborted && reason.message.startsWith('The play() request')) event.preventDefault();
  });
}
