export function RatingAnswers() {
  return null;
}
