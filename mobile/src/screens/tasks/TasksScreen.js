export default function TasksScreen() {
  return null;
}
