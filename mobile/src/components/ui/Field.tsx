import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Flex';
import { InvalidFieldContext } from './FormScrollView';

export type FieldProps = Readonly<{ label: string; hint?: string; error?: string }>;

type Props = FieldProps & Readonly<{ counter?: string; children: ReactNode }>;

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, counter, children }: Props) {
  const viewRef = useRef<View>(null);
  const registerInvalidField = use(InvalidFieldContext);
  useEffect(
    () => (error && viewRef.current ? registerInvalidField?.(viewRef.current) : undefined),
    [error, registerInvalidField],
  );
  return (
    <View ref={viewRef} style={{ gap: 4 }}>
      <Row gap={8}>
        <AppText variant="label" color="textMuted" grow>
          {label}
        </AppText>
        {!!counter && (
          <AppText variant="caption" color="textMuted">
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      {!!error && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
