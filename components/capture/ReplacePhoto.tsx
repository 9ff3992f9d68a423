import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { hasUnsavedPhotos } from '@/lib/capture/draft';
import type { PhotoRole } from '@/lib/questions/kinds';
import { finishPicture } from '@/store/capture-api';
import { useSetQuestionPhotoMutation } from '@/store/questions-api';

import { PictureField } from './details/PictureField';
import { PhotoSteps } from './PhotoSteps';
import { useCapture } from './useCapture';
import { useExit } from './useExit';

interface Props {
  id: string;
  role: PhotoRole;
  onDone(): void;
}

/** Takes a new photo for a saved question. Whatever its role, it is the draft's one main picture. */
export function ReplacePhoto({ id, role, onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const capture = useCapture();
  const picture = capture.draft.question;
  const exit = useExit(() => hasUnsavedPhotos(capture.draft), onDone);
  const [setPhoto] = useSetQuestionPhotoMutation();

  const [save, isSaving] = useAction(async () => {
    const photo = await dispatch(finishPicture(capture.folder, picture));
    await setPhoto({ id, role, photo }).unwrap();
    exit.finish();
  });

  return (
    <PhotoSteps capture={capture} purpose={role} onCancel={exit.cancel}>
      {picture && (
        <Sheet
          title={t(`capture.titles.${role}`)}
          closeLabel={t('common.cancel')}
          onClose={exit.cancel}
          footer={
            <Button variant="primary" label={t('common.save')} busy={isSaving} onPress={save} />
          }
        >
          <PictureField capture={capture} role="question" picture={picture} large />
        </Sheet>
      )}
    </PhotoSteps>
  );
}
