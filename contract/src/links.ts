/** The screen that each kind of notification opens. */
const screens = {
  home: () => '/',
  roster: (id: string) => `/classes/${id}`,
  story: (id: string) => `/stories/${id}`,
  thread: (id: string) => `/messages/${id}`,
} as const;

export interface DeepLink {
  type: keyof typeof screens;
  id: string;
}

export function pathOf({ type, id }: DeepLink): string {
  return screens[type](id);
}
