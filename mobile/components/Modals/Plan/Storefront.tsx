import {type Tier, TIERS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackendError} from '../../../lib/Helpers/errors';
import {
  type Order,
  useProducts,
  usePurchase,
} from '../../../lib/Hooks/useBilling';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {useToast} from '../../../lib/Hooks/useToast';
import type {BillingService} from '../../../types/services';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {Button, type ButtonProps} from '../../Controls/Button';
import {TierCard} from './TierCard';

interface StorefrontProps {
  billing: BillingService;
  currentTier: Tier;
}

export const Storefront = ({
  billing,
  currentTier,
}: StorefrontProps): ReactElement => {
  const {t} = useTranslation(['plan', 'common']);
  const online = useOnline();
  const toast = useToast();
  const products = useProducts(billing);
  const purchase = usePurchase(billing);

  const place = (order: Order): void =>
    purchase.mutate(order, {
      onSuccess: entitlement => {
        const nothing = order === 'restore' ? 'nothingToRestore' : 'cancelled';
        toast.show(
          entitlement
            ? t('bought', {tier: t(`tiers.${entitlement.tier}`)})
            : t(nothing),
        );
      },
      onError: error =>
        error instanceof BackendError
          ? toast.showError(error)
          : toast.show(t('storeFailed')),
    });

  const orderButton = (order: Order): Omit<ButtonProps, 'label'> => ({
    busy: purchase.isPending && purchase.variables === order,
    disabled: !online || purchase.isPending,
    onPress: () => place(order),
  });

  return (
    <>
      {products.isError && (
        <Banner
          tint="danger"
          text={t('noPrices')}
          action={{label: t('common:retry'), onPress: products.refetch}}
        />
      )}
      {TIERS.map((tier, rank) => {
        const product = products.data?.find(offered => offered.tier === tier);
        const stepsUp = rank - TIERS.indexOf(currentTier);
        return (
          <TierCard
            key={tier}
            tier={tier}
            current={stepsUp === 0}
            price={product?.price}>
            {product && stepsUp > 0 && (
              <Button
                {...orderButton(product.tier)}
                kind={stepsUp === 1 ? 'filled' : 'outlined'}
                label={t('buy', {tier: t(`tiers.${tier}`)})}
              />
            )}
          </TierCard>
        );
      })}
      <AppText variant="small" color="muted" align="center">
        {t('renewal')}
      </AppText>
      <Button {...orderButton('restore')} kind="text" label={t('restore')} />
    </>
  );
};
