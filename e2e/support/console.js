// Chromium itself logs each failed request, also when the app handles the failure.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket )/;

export const collectConsoleProblems = (page, problems) => {
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
};
