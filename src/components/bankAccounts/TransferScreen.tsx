import Info from 'lucide-react-native/icons/info';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { CopyRow } from '@/components/ui/lists/CopyRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { Notice } from '@/components/ui/states/Notice';
import { QueryView } from '@/components/ui/states/QueryView';
import { PALETTES } from '@/constants/theme';
import { useTransferDetails } from '@/hooks/bankAccounts/useBankAccount';
import { formatMoney } from '@/utils/money';

import { BankAppButton } from './BankAppButton';
import { TransferAmountSheet } from './TransferAmountSheet';

const QR_SIZE = 200;
const FIELD_NAMES = ['recipientName', 'iban', 'taxCode', 'purpose'] as const;

export function TransferScreen() {
  const { t } = useTranslation();
  const [amount, setAmount] = useState<number>();
  const [isChangingAmount, setIsChangingAmount] = useState(false);
  const query = useTransferDetails(amount);
  return (
    <StackScreen
      title={t('bank.transfer.title')}
      footer={<BankAppButton amount={amount} isDisabled={!query.data} />}
    >
      <ScrollContent>
        <QueryView query={query}>
          {(details) => (
            <>
              <RowGroup>
                <Row
                  icon={Wallet}
                  title={
                    details.amount ? formatMoney(details.amount) : t('bank.transfer.anyAmount')
                  }
                  meta={t('bank.transfer.changeAmount')}
                  onPress={() => setIsChangingAmount(true)}
                  requiresNetwork
                />
              </RowGroup>
              <RowGroup>
                {FIELD_NAMES.map((name) => (
                  <CopyRow key={name} label={t(`bank.fields.${name}`)} value={details[name]} />
                ))}
              </RowGroup>
              <ThemeScope scheme="light">
                <Card className="items-center gap-4 py-6">
                  <View accessible role="img" aria-label={t('bank.transfer.qrCode')}>
                    <QRCode
                      value={details.paymentLink}
                      size={QR_SIZE}
                      color={PALETTES.light.foreground}
                      backgroundColor={PALETTES.light.surface}
                    />
                  </View>
                  <Text variant="meta" color="muted" className="text-center">
                    {t('bank.transfer.qrHint')}
                  </Text>
                </Card>
              </ThemeScope>
              <Notice icon={Info} message={t('bank.transfer.note')} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {isChangingAmount && (
        <TransferAmountSheet
          amount={query.data?.amount ?? null}
          onChange={setAmount}
          onClose={() => setIsChangingAmount(false)}
        />
      )}
    </StackScreen>
  );
}
