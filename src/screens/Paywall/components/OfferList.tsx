import { useTranslation } from 'react-i18next';
import { OptionTile } from '@src/components/account/OptionTile/OptionTile';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Tag } from '@src/components/ui/Tag/Tag';
import { savingPercent, type ProOffer } from '@src/core/account/offers';
import { usePriceFormatter } from '../hooks/usePriceFormatter';

interface OfferListProps {
    offers: ProOffer[];
    selectedId: string;
    onSelect: (offerId: string) => void;
}

export const OfferList = ({ offers, selectedId, onSelect }: OfferListProps) => {
    const { t } = useTranslation();
    const formatPrice = usePriceFormatter();
    return (
        <Stack gap="small" role="radiogroup" aria-label={t('account.paywall.billingPeriod')}>
            {offers.map((offer) => {
                const percent = savingPercent(offer, offers);
                return (
                    <OptionTile
                        key={offer.id}
                        title={t(`account.paywall.period.${offer.period}`)}
                        detail={formatPrice(offer)}
                        tag={
                            percent > 0 && <Tag label={t('account.paywall.saving', { percent })} />
                        }
                        isSelected={offer.id === selectedId}
                        onPress={() => onSelect(offer.id)}
                    />
                );
            })}
        </Stack>
    );
};
