import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";
import SavedCopyNote from "./SavedCopyNote";

// `answer` comes from useServerAnswer. `children` is a function of its data.
export default function AnswerView({ answer, children }) {
  if (!answer.data)
    return answer.error ? <ErrorState error={answer.error} onRetry={answer.refresh} /> : <LoadingState />;

  return (
    <>
      <SavedCopyNote source={answer} />
      {children(answer.data)}
    </>
  );
}
