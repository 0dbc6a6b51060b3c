const MEGABYTE = 1024 * 1024;

export const limits = {
  text: 5_000,
  comment: 1_000,
  name: 80,
  photoDescription: 300,
  photosPerStory: 20,
  photoBytes: 15 * MEGABYTE,
  photoMegapixels: 120,
  photoSide: 2_048,
  classesPerStory: 40,
  studentsPerAward: 300,
  skills: 60,
  volunteerJobs: 30,
  conferenceSlots: 300,
  eventDays: 120,
  recipients: 1_000,
  studentsPerPaste: 200,
  pendingLinksPerClass: 6,
  rosterBytes: 200 * MEGABYTE,
  rosterUnpackedBytes: 1024 * MEGABYTE,
  familyMembers: 5,
  engineSeconds: 60,
  passwordMin: 10,
  passwordMax: 200,
  jsonBytes: MEGABYTE,
  socketFrameBytes: 16 * 1024,
} as const;

export const pageSizes = { feed: 20, messages: 50, threads: 50, comments: 100, table: 50, album: 60 } as const;
