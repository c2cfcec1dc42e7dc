export function SampleSection() {
  return null;
}
