export { sendDiagnostics } from './diagnostics';
