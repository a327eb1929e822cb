import { getErrorMessage } from '../../utils/messages';
import { AppText } from '../ui/AppText';

/** A toast would show beneath the sheet's modal. */
export function SheetError({ error }: Readonly<{ error: Error | null }>) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="detail" color="error">
      {getErrorMessage(error)}
    </AppText>
  );
}
