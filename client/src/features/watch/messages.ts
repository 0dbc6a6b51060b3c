// These mirror targets/watch/Messages.swift. Both sides are checked against the files in targets/watch/Fixtures.

export interface Choice {
  id: string;
  label: string;
}

export interface Room {
  id: string;
  name: string;
  students: Choice[];
  skills: Choice[];
}

/** From phone to watch: all that it shows, in the reader's language. */
export interface WatchState {
  /** The watch drops every award that is not this person's. */
  userId: string | null;
  rightToLeft: boolean;
  words: { empty: string; award: string; waiting: string; refused: string };
  room: Room | null;
  /** The awards that are on the phone's disk. The watch sends any other again. */
  received: string[];
  refused: { id: string; label: string; reason: string }[];
}

/** From watch to phone. It names its class, which may no longer be the current one when it arrives. */
export interface WatchAward {
  id: string;
  userId: string;
  classId: string;
  student: Choice;
  skill: Choice;
  /** Milliseconds since 1970. */
  awardedAt: number;
}

/** Only the shape. Whether it counts is for the server to say. */
export function isWatchAward(message: unknown): message is WatchAward {
  const { id, userId, classId, student, skill, awardedAt } = (message ?? {}) as Partial<WatchAward>;
  const texts = [id, userId, classId, student?.id, student?.label, skill?.id, skill?.label];
  return texts.every((text) => typeof text === 'string') && Number.isFinite(awardedAt);
}
