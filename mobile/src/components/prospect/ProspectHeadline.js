import { briefMoneyText } from "@fieldpace/rules/money";
import { emailLink, textLink } from "@fieldpace/rules/pipeline/contact";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { selectCurrency } from "../../store/records/organizationSelectors";
import Button from "../basics/Button";
import SummaryCard from "../basics/SummaryCard";
import { useCall } from "../calls/useCall";
import { showErrorToast } from "../feedback/toasts";
import Columns from "../layout/Columns";
import { dotted } from "../../utils/dotted";
import StandingBadge from "../pipeline/StandingBadge";

function ContactButtons({ prospect }) {
  const { links } = useDevice();
  const call = useCall();
  const sms = textLink(prospect.phone);
  const mail = emailLink(prospect.email);
  if (!sms && !mail) return null;

  const open = (link, app) => links.open(link).catch(() => showErrorToast(`This phone has no ${app} app set up`));

  return (
    <Columns>
      {sms && <Button icon={Phone} label="Call" onPress={() => call(prospect)} variant="dark" />}
      {sms && <Button icon={MessageSquare} label="Text" onPress={() => open(sms, "messaging")} variant="dark" />}
      {mail && <Button icon={Mail} label="Email" onPress={() => open(mail, "email")} variant="dark" />}
    </Columns>
  );
}

export default function ProspectHeadline({ prospect, stage, standing, isReadOnly }) {
  const currency = useSelector(selectCurrency);
  const { prospectName, company, productType, expectedValue } = prospect;
  const deal = dotted(productType, expectedValue && `${briefMoneyText(expectedValue, currency)} expected`);

  return (
    <SummaryCard corner={<StandingBadge standing={standing} />} tag={stage?.name}>
      <View style={styles.words}>
        <Text role="heading" selectable style={textStyles.summaryTitle}>
          {prospectName}
        </Text>
        {company ? <Text style={textStyles.summaryMeta}>{company}</Text> : null}
        {deal ? <Text style={textStyles.summaryStrong}>{deal}</Text> : null}
      </View>
      {!isReadOnly && <ContactButtons prospect={prospect} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4, marginBottom: 2 }
});
