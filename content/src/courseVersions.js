import { isDeepStrictEqual } from 'node:util';

function indexCourses({ courses, steps }) {
  const coursesById = new Map(
    courses.map(({ version, ...fields }) => [
      fields.id,
      { version, content: { fields, steps: [] } },
    ]),
  );
  for (const step of steps) coursesById.get(step.courseId).content.steps.push(step);
  return coursesById;
}

function calculateVersion(published, current) {
  if (!published) return 1;
  const isUnchanged = isDeepStrictEqual(published.content, current.content);
  return isUnchanged ? published.version : published.version + 1;
}

/**
 * Returns `library` with each course's published version, raised by one where the course or one of
 * its steps changed. `publishedLibrary` is null before the first publication.
 */
export function assignCourseVersions(publishedLibrary, library) {
  const publishedCourses = publishedLibrary ? indexCourses(publishedLibrary) : new Map();
  const currentCourses = indexCourses(library);
  const courses = library.courses.map((course) => ({
    ...course,
    version: calculateVersion(publishedCourses.get(course.id), currentCourses.get(course.id)),
  }));
  return { ...library, courses };
}
