@rem Stands in for sh's exec on Windows, for the scripts in package.json.
@%*
