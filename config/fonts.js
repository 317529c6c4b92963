import Ionicons from "@expo/vector-icons/Ionicons";
import { Alata_400Regular } from "@expo-google-fonts/alata/400Regular";
import { Lexend_400Regular } from "@expo-google-fonts/lexend/400Regular";
import { Lexend_600SemiBold } from "@expo-google-fonts/lexend/600SemiBold";

export const FONT_ASSETS = {
  Alata_400Regular,
  Lexend_400Regular,
  Lexend_600SemiBold,
  ...Ionicons.font,
};
