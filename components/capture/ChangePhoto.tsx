import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RetouchEditor } from '@/components/retouch/RetouchEditor';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useGoBack } from '@/hooks/useGoBack';
import type { PhotoEdits } from '@/lib/photos/photo-edits';
import type { PhotoRole } from '@/lib/questions/kinds';
import { differs } from '@/lib/retouch/retouching';
import type { Question } from '@/services/questions/read-question';
import { useCanRetakeQuery, useRetouchSavedPhotoMutation } from '@/store/capture-api';

import { BusyCover } from './BusyCover';
import { ReplacePhoto } from './ReplacePhoto';

interface Props {
  question: Question;
  role: PhotoRole;
  action: 'replace' | 'retouch';
}

/** Adds, replaces or retouches one photo of a saved question. */
export function ChangePhoto({ question, role, action }: Props) {
  const { t } = useTranslation();
  const { id } = question;
  const { notebook } = useApp();
  const goBack = useGoBack(`/question/${id}`);
  const retake = useCanRetakeQuery(id);
  const [retouchPhoto] = useRetouchSavedPhotoMutation();
  const photo = role === 'question' ? question.photo : question.explanationPhoto;

  const [saveEdits, isSaving] = useAction(async (original: string, edits: PhotoEdits) => {
    await retouchPhoto({ id, role, original, edits }).unwrap();
    goBack();
  });

  // Saving renames the files, and the editor must not start over on the new ones as it closes.
  const [opened] = useState(photo);
  if (action === 'retouch' && opened) {
    const original = notebook.imagePath(opened.original ?? opened.file);
    return (
      <>
        <RetouchEditor
          path={original}
          edits={opened.edits}
          onDone={(edits) => (differs(edits, opened.edits) ? saveEdits(original, edits) : goBack())}
          onCancel={goBack}
        />
        {isSaving && <BusyCover />}
      </>
    );
  }

  return (
    <Loaded query={retake}>
      {(canRetake) =>
        canRetake || role === 'explanation' ? (
          <ReplacePhoto id={id} role={role} onDone={goBack} />
        ) : (
          <EmptyState
            icon="pen"
            title={t('capture.writtenOn.title')}
            message={t('capture.writtenOn.message')}
          >
            <Button label={t('common.back')} onPress={goBack} />
          </EmptyState>
        )
      }
    </Loaded>
  );
}
