import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Screen.styles';

type Props = Readonly<{ submitCount: number; children: ReactNode }>;

/** Registers a field that shows an error, and returns the function that unregisters it. */
export const InvalidFieldContext = createContext<((field: View) => () => void) | null>(null);

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost field with an error after each submit. */
export function FormScrollView({ submitCount, children }: Props) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  const registerInvalidField = useCallback(
    (field: View) => {
      invalidFields.add(field);
      return () => void invalidFields.delete(field);
    },
    [invalidFields],
  );

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops) - GUTTER }),
    );
  }, [invalidFields, submitCount]);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={styles.scrollContent}>
        <InvalidFieldContext value={registerInvalidField}>{children}</InvalidFieldContext>
      </View>
    </ScrollView>
  );
}
