import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadFailure } from '@/db/documents';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { retryUnreadableDocuments } from '@/state/storage/storageThunks';

import { Notice } from './Notice';

interface UnreadableDocumentNoticeProps {
    title: string;
    message: string;
    failure: ReadFailure;
    onDelete: () => void;
}

/** Offers Retry. Only a damaged document can be deleted, since any other may still open. */
export function UnreadableDocumentNotice({ title, message, failure, onDelete }: UnreadableDocumentNoticeProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();
    const retryAction = { label: t('common.retry'), onPress: () => dispatch(retryUnreadableDocuments()) };

    function confirmDeletion(): void {
        showDialog({
            title: t('common.storage.deleteDamagedTitle'),
            message: t('common.storage.deleteDamagedMessage'),
            confirmAction: { label: t('common.delete'), onPress: onDelete },
            isDestructive: true,
        });
    }

    const actions = failure === 'invalid' ? [{ label: t('common.delete'), onPress: confirmDeletion }, retryAction] : [retryAction];
    return <Notice title={title} message={message} actions={actions} />;
}
