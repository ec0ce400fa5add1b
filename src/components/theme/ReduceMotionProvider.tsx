import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(true);

export function ReduceMotionProvider({ children }: PropsWithChildren): ReactNode {
  // Nothing animates until the system's setting is known.
  const [shouldReduceMotion, setShouldReduceMotion] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setShouldReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setShouldReduceMotion,
    );
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={shouldReduceMotion}>{children}</ReduceMotionContext>;
}

export function useShouldReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
