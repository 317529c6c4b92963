export default function FakeDateTimePicker() {
  return null;
}
