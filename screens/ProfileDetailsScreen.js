import IdentityFields, { IDENTITY_FIELD_NAMES } from "../components/account/IdentityFields";
import DiscardGuard from "../components/common/DiscardGuard";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import StepIntro from "../components/onboarding/StepIntro";
import useProfileForm from "../hooks/useProfileForm";
import useTranslation from "../hooks/useTranslation";

export default function ProfileDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useProfileForm(IDENTITY_FIELD_NAMES, navigation.goBack);

  return (
    <Screen
      section="profile"
      title={t("account.details.title")}
      footer={<PillButton label={t("common.save")} onPress={form.saveForm} />}
    >
      <StepIntro emoji=":house-with-garden:" message={t("onboarding.setup.intro")} />
      <IdentityFields form={form} />
      <DiscardGuard hasUnsavedText={form.hasChanges} />
    </Screen>
  );
}
