// React's development build records a stack for every element, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 10;
