import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useAccount } from '@src/data/account';
import { DeleteSheet, type DeletionScope } from './DeleteSheet';

export const DeleteSection = () => {
    const { t } = useTranslation();
    const scope = useAccount().account ? 'account' : 'phone';
    // Captured on opening, because `account` becomes null while the deletion is still running.
    const [sheetScope, setSheetScope] = useState<DeletionScope | null>(null);
    return (
        <Card>
            <ListRow
                icon="trash-outline"
                color="danger"
                title={t(`account.deletion.${scope}.action`)}
                detail={t(`account.deletion.${scope}.hint`)}
                trailing={null}
                onPress={() => setSheetScope(scope)}
            />
            {sheetScope && <DeleteSheet scope={sheetScope} onClose={() => setSheetScope(null)} />}
        </Card>
    );
};
