import type { Clock } from './clock';

/** A code that is unseen for this long has left the view. Autofocus can hide one for about 1 s. */
export const VIEW_TIMEOUT_MS = 1500;
/** Detections this close together come from one frame: nobody swaps badges so quickly. */
const SAME_FRAME_MS = 100;

export type Rectangle = { x: number; y: number; width: number; height: number };

export type Detection = {
  code: string;
  /** Position in the preview, or null when the decoder gave none. */
  bounds: Rectangle | null;
};

type Track = Detection & { lastSeenAt: number; hasUncertainRepeat: boolean };

function containsCenter(outer: Rectangle, inner: Rectangle): boolean {
  const offsetX = inner.x + inner.width / 2 - outer.x;
  const offsetY = inner.y + inner.height / 2 - outer.y;
  return offsetX >= 0 && offsetX <= outer.width && offsetY >= 0 && offsetY <= outer.height;
}

/**
 * Reduces a decoder's per-frame detections to scans: one each time that a code enters the frame.
 *
 * A code has certainly left when the view was empty for `VIEW_TIMEOUT_MS`, or when another code
 * took its position. If it was merely unreported while another code was visible elsewhere, it may
 * still be in view, because Android reports one code a frame. Such an uncertain repeat counts as a
 * scan only once, which bounds the warnings that two codes in view can cause.
 *
 * The returned function tells whether a detection is a scan. Pass a null `frame` while the reader
 * is paused: held codes stay tracked, and a new code is scanned when the reader resumes.
 */
export function createScanFilter(clock: Clock) {
  const tracks = new Map<string, Track>();
  let latestTrack: Track | undefined;

  function isUncertainRepeat(track: Track, now: number): boolean {
    if (track.hasUncertainRepeat || !latestTrack || latestTrack === track) return false;
    const wasInterrupted =
      latestTrack.lastSeenAt - track.lastSeenAt > SAME_FRAME_MS &&
      now - latestTrack.lastSeenAt > SAME_FRAME_MS;
    return wasInterrupted || now - track.lastSeenAt > VIEW_TIMEOUT_MS;
  }

  function removeDisplacedTracks({ code, bounds }: Detection) {
    for (const track of tracks.values()) {
      if (track.code !== code && bounds && track.bounds && containsCenter(bounds, track.bounds)) {
        tracks.delete(track.code);
      }
    }
  }

  return function acceptDetection(detection: Detection, frame: Rectangle | null): boolean {
    const now = clock.now();
    if (latestTrack && now - latestTrack.lastSeenAt > VIEW_TIMEOUT_MS) tracks.clear();

    const track = tracks.get(detection.code);
    const isInFrame =
      frame !== null && (detection.bounds === null || containsCenter(frame, detection.bounds));
    if (!track && !isInFrame) return false;

    const isRepeat = track !== undefined && isInFrame && isUncertainRepeat(track, now);
    removeDisplacedTracks(detection);
    latestTrack = {
      ...detection,
      lastSeenAt: now,
      hasUncertainRepeat: isRepeat || (track?.hasUncertainRepeat ?? false),
    };
    tracks.set(detection.code, latestTrack);
    return !track || isRepeat;
  };
}
