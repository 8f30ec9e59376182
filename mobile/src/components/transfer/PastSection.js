import Button from "../basics/Button";
import SectionTitle from "../basics/SectionTitle";
import AnswerView from "../feedback/AnswerView";
import RowGroup from "../rows/RowGroup";

export const PAST_PAGE = { limit: 10 };

// The imports or exports made so far. `children` is a function from one of them to its row.
export default function PastSection({ title, answer, children: renderRow }) {
  if (answer.data?.items.length === 0 || answer.isLoading) return null;

  return (
    <>
      <SectionTitle title={title} />
      <AnswerView answer={answer}>
        {({ items }) => (
          <RowGroup>
            {items.map(renderRow)}
            {answer.hasMore && <Button label="Show older" onPress={answer.loadMore} variant="link" />}
          </RowGroup>
        )}
      </AnswerView>
    </>
  );
}
