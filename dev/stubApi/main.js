const { startStubApi } = require('.');

const { API_PORT = 8000 } = process.env;

startStubApi({ port: Number(API_PORT) }).then(({ url }) =>
  console.log(`Stub API ready at ${url}. Any username and password sign in.
Set a fault:  curl ${url}/stub/faults -d '{"route": "PUT /profile", "status": 500}'
Clear faults: curl -X DELETE ${url}/stub/faults`),
);
