import { deburr, sortBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { DevControls } from '../browser/devControls';
import { CAMERA_STATUSES, type CameraStatus } from '../browser/virtualCamera';
import { generateCandidateCodes, type Dataset } from '../data/generateSite';

/** Fits a QR code even when every character takes three bytes. */
const MAX_TEXT_LENGTH = 900;

type CodeOption = { text: string; label: string };
type Props = { controls: DevControls; dataset: Dataset };

export function CameraSection({ controls: { camera, store }, dataset }: Props) {
  const { status, codes } = useStore(camera.state);
  const { session, data } = useStore(store.state);
  const [query, setQuery] = useState('');
  const [roomId, setRoomId] = useState('');

  function listStaffBadges(): CodeOption[] {
    const ownId = session.status === 'signedIn' ? session.staffUser.id : null;
    const demoAssignments = dataset.staff.flatMap(({ name, assignments }) =>
      assignments.map((assignment) => ({ ...assignment, staffName: name })),
    );
    // The user's own badges come first, then the rest of their scope, which includes imported staff.
    const scopeAssignments = sortBy(
      [...data.assignments.values()],
      [({ staffId }) => staffId !== ownId, 'arrivalTime', 'staffName'],
    );
    return uniqBy([...scopeAssignments, ...demoAssignments], ({ badgeCode }) => badgeCode).map(
      ({ staffId, staffName, badgeCode }) => ({
        text: badgeCode,
        label: staffId === ownId ? 'My badge' : (staffName ?? staffId),
      }),
    );
  }

  const room = dataset.rooms.find(({ id }) => id === roomId);
  const knownOptions = room
    ? generateCandidateCodes(room).map((text, index) => ({ text, label: `Candidate ${index + 1}` }))
    : listStaffBadges();
  const options = knownOptions.filter(({ text, label }) =>
    deburr(`${label} ${text}`).toLowerCase().includes(deburr(query).toLowerCase()),
  );
  if (query && !options.some(({ text }) => text === query))
    options.push({ text: query, label: 'This text' });

  return (
    <section>
      <h2>
        Virtual camera <small>click a code to hold it in view, and again to remove it</small>
      </h2>
      <div className="dev-buttons">
        <select
          aria-label="Codes"
          value={roomId}
          onChange={({ target }) => setRoomId(target.value)}
        >
          <option value="">Staff badges</option>
          {dataset.rooms.map(({ id, label }) => (
            <option key={id} value={id}>
              Candidates, room {label}
            </option>
          ))}
        </select>
        <input
          aria-label="Name, code or any text"
          placeholder="Name, code or any text"
          maxLength={MAX_TEXT_LENGTH}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
        <select
          aria-label="Camera status"
          value={status}
          onChange={({ target }) => camera.state.setState({ status: target.value as CameraStatus })}
        >
          {CAMERA_STATUSES.map((name) => (
            <option key={name} value={name}>
              Camera {name}
            </option>
          ))}
        </select>
      </div>
      <div className="dev-buttons">
        {options.map(({ text, label }) => {
          const isShown = codes.some((code) => code.text === text);
          return (
            <button
              key={text}
              aria-pressed={isShown}
              onClick={() => camera.state.setState({ codes: isShown ? [] : [{ text }] })}
            >
              {label} <small>{text}</small>
            </button>
          );
        })}
      </div>
    </section>
  );
}
