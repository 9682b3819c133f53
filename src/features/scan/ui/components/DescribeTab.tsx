// UNBUILT
export function DescribeTab() {
  return null;
}
