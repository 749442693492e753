# Model-written. Review it before teaching.
key: managing-risk
title: Managing risk
summary: Plan for bad luck, and spot a scam before it costs you.
lessons:
  - key: insurance
    title: How insurance works
    body: |
      Picture 100 students, each with a $500 phone. This year, about four of those phones will be lost or ruined. Nobody knows whose.

      So they make a deal. The losses will add up to about 4 × $500 = $2,000. Each student puts $2,000 ÷ 100 = $20 into a jar. Whoever has the bad luck gets a new phone from the jar.

      They just invented **insurance**. Each one takes a small, sure cost to avoid a big, surprise one. A real insurer charges more than $20, since it also has to pay its staff and make a profit.

      ## Four words to know

      - The **premium** is what you pay to be covered, even if nothing goes wrong.
      - A **claim** is your request for the insurer to pay.
      - The **deductible** is the part of a loss that you pay first.
      - The **limit** is the most that the insurer will pay.

      Say Grace backs her car into a pole. The repair is $2,000, and her policy covers it with a $500 deductible. She pays $500. The insurer pays $2,000 − $500 = $1,500.

      A higher deductible usually means a lower premium. That only helps if you could really pay the deductible. This is one more job for your emergency fund.

      ## What is worth insuring?

      Ask yourself: **if this happened, could I pay for it and be okay?**

      A store offers Grace a $15 protection plan for $40 earbuds. If they break, she will be annoyed, but fine. She can carry that risk herself.

      A crash that hurts someone could cost more than she earns in years. That is what insurance is for.

      | Kind | What it helps pay for |
      | --- | --- |
      | Health | Doctors, medicine and hospital stays |
      | Auto liability | Harm that you cause to other people and their property |
      | Renters | Your things, after a theft or a fire |
      | Disability | Part of your pay, if you are too sick or hurt to work |

      Nearly every state requires drivers to have liability insurance. It does not fix your own car. And a landlord's insurance does not cover your things. Always read what a policy leaves out.

      ## Insurance is only one tool

      There are four things that you can do with any risk.

      1. **Avoid it.** Don't ride with a driver who has been drinking.
      2. **Reduce it.** Lock your bike. Put a case on your phone.
      3. **Keep it.** Use savings to cover small losses.
      4. **Share it.** Buy insurance for the big ones.

      > If you pay for a year and never make a claim, you did not waste your money. You were protected all year, and you had good luck too.
    facilitatorNotes: |
      **Goal:** Each student can use the words premium and deductible, and judge which risks to insure.

      **Bring:** Two dice, and 20 tokens for each student.

      1. **Open (5 min).** List things that could go wrong in a year. Sort them by how likely and how costly they are.
      2. **Read (10 min).** Act out the jar.
      3. **Do (20 min).** Each round, a student may pay one token for cover. Then she rolls. On a two or a three, she loses ten tokens unless she is covered. Play five rounds and compare.
      4. **Close (10 min).** Ask whether a good result always means a good decision. Answer the checks.

      **Watch for:** Some students have no health cover, or have been through a loss. Keep examples made up.
    questions:
      - prompt: A covered repair costs $1,200, and your deductible is $250. How much does the insurer pay?
        choices: ["$950", "$250", "$1,200", "$1,450"]
        answer: 0
        explanation: You pay the deductible first. The insurer pays the rest, so $1,200 − $250 = $950.
      - prompt: Which risk is most worth insuring?
        choices: ["Losing a $15 charger", "Cracking a phone case", "A long stay in the hospital"]
        answer: 2
        explanation: Insurance matters most for a loss that is too big to pay by yourself. Savings can cover the small ones.
      - prompt: You choose a higher deductible. What usually happens to your premium?
        choices: ["It goes up", "It goes down", "It is paid back to you"]
        answer: 1
        explanation: You keep more of the risk, so the insurer charges less. Make sure that you could pay that deductible.

  - key: scams
    title: Outsmart a scam
    body: |
      Mei gets a message: "We love your style! Want to be a brand ambassador? We'll send a check for $900. Keep $300, and send $600 to our photographer today."

      She deposits the check. The next day, her bank app shows the money. So she sends the $600.

      A week later the bank finds that the check was fake, and takes back all $900. The $600 that she sent was real, and it was hers.

      ## Why it worked

      Banks must let you use a deposit quickly, often before they know that a check is good. Seeing the money in your account does not prove that the check is real.

      Mei is not foolish. Scammers do this all day, and they fool people of every age. But their stories nearly all share the same signs.

      ## Four warning signs

      1. **They pretend.** They pose as a bank, a brand, the government or a friend. Names, numbers and even voices can be faked.
      2. **There is a prize or a problem.** You won! Or, your account is locked!
      3. **They rush you.** You must act now, and tell no one.
      4. **They pick how you pay.** They want gift cards, crypto, a wire or a payment app. Those are hard to undo.

      A real job does not ask you to send part of a check to someone else. A real scholarship does not charge you to collect it. And no one can turn $50 into $500 by Friday.

      ## Stop, check, tell

      **Stop.** A real problem can wait ten minutes.

      **Check.** Don't use the link or the number in the message. Open the app yourself, or call the number on the back of your card.

      **Tell.** Say it out loud to someone you trust. Many scams fall apart as soon as you do.

      ## Lock your doors

      **Identity theft** is when someone uses your details to open accounts or take your money. Make it hard for them.

      - Use a different, long password for each account. Start with your email.
      - Turn on two-step sign-in. Never give a sign-in code to someone who contacts you.
      - Share your Social Security number only when you must, such as on tax forms after you are hired.
      - Never let anyone move money through your account. That can be a crime.

      ## If it happens to you

      Act fast. Call your bank or the payment app, change your passwords and keep screenshots. Tell an adult you trust, and report it at [ReportFraud.ftc.gov](https://reportfraud.ftc.gov).

      > If someone threatens to share private pictures unless you pay, don't pay and don't send more. It is not your fault. Tell a trusted adult right away.
    facilitatorNotes: |
      **Goal:** Each student can name the signs of a scam, and knows what to do next.

      **Bring:** Six made-up messages on paper, some honest and some not. Use no working links.

      1. **Open (5 min).** Read out a scam that was sent to you.
      2. **Read (10 min).** Pause Mei's story at each step. Ask what she could do here.
      3. **Do (20 min).** Teams sort your messages and mark the signs. They say how they would check each one without replying.
      4. **Close (10 min).** Each student thinks of an adult she would tell. Answer the checks.

      **Watch for:** A student may tell you that she is being threatened. Listen, do not promise secrecy, do not ask to see pictures, and tell program staff at once.
    questions:
      - prompt: A text says that your bank account is locked, and gives a link. What is the safest move?
        choices:
          [
            "Tap the link to see if it looks real",
            "Reply and ask who it is",
            "Call the number in the text",
            "Open your bank's app yourself",
          ]
        answer: 3
        explanation: Anything in the message could lead to the scammer. Reach the bank in a way that you already trust.
      - prompt: You deposit a $500 check, and send $400 of it on as you were told. The check is fake. How much of your own money is gone?
        choices: ["$400", "$100", "None"]
        answer: 0
        explanation: The bank takes back the whole check. The $400 that you sent came out of your own money.
      - prompt: A caller from "the fraud team" asks for the sign-in code that was just texted to you. What do you do?
        choices:
          [
            "Share it if they know your name",
            "Hang up without sharing it",
            "Share it, then change your password",
          ]
        answer: 1
        explanation: That code is a key to your account. Someone who calls to ask for it is trying to get in.
