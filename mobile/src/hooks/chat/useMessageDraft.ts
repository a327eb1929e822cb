import { useEffect, useState } from 'react';
import { deleteDraft, loadDraft, saveDraft } from '../../storage/draftStorage';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';

export function useMessageDraft(conversationId: string) {
  const userId = useUserId();
  const name = `chat/${conversationId}`;
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    loadDraft<string>(userId, name)
      .then((savedText) => setText((typedText) => typedText ?? savedText))
      .catch(showErrorToast);
  }, [userId, name]);

  function setDraft(draft: string): void {
    setText(draft);
    (draft ? saveDraft(userId, name, draft) : deleteDraft(userId, name)).catch(showErrorToast);
  }

  return [text ?? '', setDraft] as const;
}
