import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import type { OpenActivity } from '@daily-play/domain/api/shapes';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { SquareIcon, Volume2Icon } from '../../ui/icons';

export function ReadAloud({ activity, tint }: { activity: OpenActivity; tint: string }) {
  const { t } = useLanguage();
  const [isSpeaking, setSpeaking] = useState(false);
  const language = activity.locale;
  const text = activity.steps.join('\n');

  useEffect(() => {
    if (!isSpeaking) return;
    const finish = () => setSpeaking(false);
    // With a session of its own, iOS speaks even when the ring switch is on silent, as a parent's often is.
    Speech.speak(text, { language, useApplicationAudioSession: false, onDone: finish, onError: finish });
    return () => void Speech.stop();
  }, [isSpeaking, text, language]);

  return (
    <IconButton
      icon={isSpeaking ? SquareIcon : Volume2Icon}
      tint={tint}
      label={t(isSpeaking ? 'activity.stopReading' : 'activity.readAloud')}
      onPress={() => setSpeaking(!isSpeaking)}
    />
  );
}
