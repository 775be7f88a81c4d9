import ReportTiles from './ReportTiles.jsx';
import { useReportSource } from './useReportSource.js';

// The ways to send a report. The one prop is its subject: any key of REPORT_KINDS.
export default function ReportActions(subject) {
  const source = useReportSource(subject);
  return source && <ReportTiles texts={source.texts} build={source.build} />;
}
