import { Button, type ButtonProps } from '@/components/ui/actions/Button';
import { type CheckoutRequest, useCheckout } from '@/hooks/payments/usePayments';

interface PayButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  request: CheckoutRequest;
  onStarted?: () => void;
}

/** Every payment that a household makes starts here. */
export function PayButton({ request, onStarted, ...buttonProps }: PayButtonProps) {
  const checkout = useCheckout(onStarted);
  return (
    <Button
      {...buttonProps}
      onPress={() => checkout.startPayment(request)}
      isLoading={checkout.isPending}
      requiresNetwork
    />
  );
}
