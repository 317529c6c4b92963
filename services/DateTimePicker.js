export default function DateTimePicker() {
  return null;
}
