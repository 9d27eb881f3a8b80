import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  answers: readonly string[];
  answer(index: number): void;
}

const useQuestion = create<Question | null>(() => null);

/** Shows a plainly labelled sheet in place of one of the phone's own. Escape gives the last answer. */
export const ask = <const Answer extends string>(title: string, answers: readonly Answer[]) =>
  new Promise<Answer | undefined>((resolve) => {
    function answer(index: number) {
      useQuestion.setState(null, true);
      resolve(answers.at(index));
    }
    useQuestion.setState({ title, answers, answer }, true);
  });

export function StandInSheet() {
  const question = useQuestion();
  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => question.answer(-1)}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <Text role="heading" style={styles.title}>
            {question.title}
          </Text>
          <Text>For development only. Nothing here reaches Apple, and nothing is charged.</Text>
          {question.answers.map((answer, index) => (
            <Pressable
              key={answer}
              role="button"
              onPress={() => question.answer(index)}
              style={styles.answer}
            >
              <Text style={styles.answerText}>{answer}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: '#0008' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    padding: 20,
    gap: 10,
    backgroundColor: '#FFF8DC',
    borderTopWidth: 6,
    borderColor: '#E0A800',
  },
  title: { fontSize: 20, fontWeight: '700' },
  answer: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 8,
    backgroundColor: 'white',
  },
  answerText: { fontSize: 16 },
});
