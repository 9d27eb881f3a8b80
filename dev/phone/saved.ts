/** A value that a stand-in keeps across reloads, as the phone's own services would. */
export const saved = <T>(name: string) => ({
  get: (): T | null => JSON.parse(localStorage.getItem(`stand-in.${name}`) ?? 'null'),
  set: (value: T | null) => localStorage.setItem(`stand-in.${name}`, JSON.stringify(value)),
});
