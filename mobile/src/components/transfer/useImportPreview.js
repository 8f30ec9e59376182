import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { previewFile } from "../../store/transfer/importThunks";

// The server's reading of the file under the user's choices. The last one stays in view while the next is fetched.
export function useImportPreview(file) {
  const dispatch = useDispatch();
  const [choices, setChoices] = useState({});
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    let isWanted = true;
    dispatch(previewFile(file, choices)).then(
      (preview) => isWanted && setAnswer({ choices, preview }),
      (error) => isWanted && setAnswer(({ preview }) => ({ choices, preview, error }))
    );
    return () => {
      isWanted = false;
    };
  }, [dispatch, file, choices]);

  const choose = (changes) => setChoices((current) => ({ ...current, ...changes }));
  const isReading = answer.choices !== choices;

  return {
    preview: answer.preview,
    error: isReading ? undefined : answer.error,
    isReading,
    choices,
    choose,
    retry: () => choose({})
  };
}
