import { useEffect, useState, type ReactNode } from 'react';

/** Holds back work that the first frame does not need, such as reading the library. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setPainted(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted && children;
}
