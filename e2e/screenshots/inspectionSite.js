import { createTestSite } from '../../dev/testing/testSite';
import { addNote, answerQuestion } from '../steps/inspections';
import { installQueryFaults } from '../steps/queryFaults';
import { signIn } from '../steps/shell';
import { repeatToLength } from './repeatToLength';

export const EXIT_SIGNS = 'Are all exit signs lit?';

const buildYesNoQuestion = text => ({ text, type: 'yesNo', required: true });

const FIRE_TEMPLATE = {
  name: 'Monthly fire safety check',
  sections: [
    {
      title: 'Exits',
      questions: [
        buildYesNoQuestion('Are all exit routes clear?'),
        buildYesNoQuestion(EXIT_SIGNS),
        { text: 'Condition of fire doors', type: 'score', maxScore: 5 },
      ],
    },
    {
      title: 'Sprinklers',
      questions: [
        {
          text: 'Riser pressure',
          type: 'number',
          unit: 'psi',
          minValue: 50,
          maxValue: 120,
        },
        { text: 'Condition of pipework', type: 'score', maxScore: 100 },
        { text: 'Service tag', type: 'photo' },
      ],
    },
    {
      title: 'Alarms',
      questions: [
        {
          text: 'Alarm panel status',
          type: 'choice',
          choices: ['Normal', 'Trouble signal', 'No power'],
          failedChoices: ['No power'],
        },
        { text: 'Audibility in the gym', type: 'score', maxScore: 10 },
      ],
    },
    {
      title: 'Sign-off',
      questions: [{ text: 'Who walked the building with you?', type: 'text' }],
    },
  ],
};

export const FIRE_CHECK = {
  templateName: FIRE_TEMPLATE.name,
  accountName: 'Lakeview High School',
};

const OTHER_TEMPLATES = [
  'Boiler room daily log',
  'Kitchen hygiene inspection',
  'Playground safety audit',
  'Restroom check',
].map(name => ({
  name,
  sections: [
    {
      title: 'General',
      questions: [{ text: 'Overall condition', type: 'score', maxScore: 40 }],
    },
  ],
}));

export const LONG_QUESTION = repeatToLength(
  'Are all food contact surfaces washed, rinsed and sanitised after each use? ',
  1000,
);

export const LONG_CHECK = {
  templateName: repeatToLength(
    'Annual combined kitchen and cafeteria compliance review ',
    120,
  ),
  accountName: repeatToLength(
    'Dr. Martin Luther King Jr. Early Childhood Learning Centre ',
    120,
  ),
};

const LONG_CHOICE = repeatToLength(
  'Damaged beyond repair and in need of replacement ',
  120,
);

export const LONG_TEXT_SITE = {
  accounts: [
    {
      name: LONG_CHECK.accountName,
      code: repeatToLength('MLK-0', 50),
      address: repeatToLength(
        '14500 North Lakeshore Boulevard, Building C, ',
        300,
      ),
    },
  ],
  templates: [
    {
      name: LONG_CHECK.templateName,
      sections: [
        {
          title: repeatToLength(
            'Walk-in refrigerators, freezers and cold holding ',
            120,
          ),
          questions: [
            {
              text: 'Airflow',
              type: 'number',
              unit: 'cubic feet a minute',
              minValue: 100000,
              maxValue: 2500000,
            },
            {
              text: 'Door seals',
              type: 'choice',
              choices: ['Good', LONG_CHOICE],
            },
          ],
        },
        { title: 'Surfaces', questions: [buildYesNoQuestion(LONG_QUESTION)] },
      ],
    },
  ],
};

export const createInspectionSite = options =>
  createTestSite({
    templates: [FIRE_TEMPLATE, ...OTHER_TEMPLATES],
    ...options,
  });

export const openInspectorPhone = async (openPhone, site) => {
  const phone = await openPhone({ configurePlatform: installQueryFaults });
  await signIn(phone, site.getLogin());
  return phone;
};

export const answerExitQuestions = async phone => {
  await answerQuestion(phone, 'Are all exit routes clear?', 'Yes');
  await answerQuestion(phone, EXIT_SIGNS, 'No');
  await addNote(phone, EXIT_SIGNS, "Sign over the gym's east door is out.");
};
