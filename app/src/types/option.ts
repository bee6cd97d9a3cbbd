export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}
